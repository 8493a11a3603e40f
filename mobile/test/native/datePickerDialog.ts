/** The native module behind Android's date and time dialogs. */
export default { open: jest.fn(), dismiss: jest.fn() };
