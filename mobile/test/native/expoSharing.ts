/** Like the library, it holds only the latest share. */
export const simulatedShare = { payloads: [] };

export const shareAsync = jest.fn();
export const getSharedPayloads = () => simulatedShare.payloads;
export const getResolvedSharedPayloadsAsync = jest.fn(async () => simulatedShare.payloads);

export function clearSharedPayloads() {
  simulatedShare.payloads = [];
}
