// Enhancements only: every form works without this script.

function getControlledElement(button) {
  return document.getElementById(button.getAttribute('aria-controls'));
}

for (const button of document.querySelectorAll('[data-reveal]')) {
  button.addEventListener('click', () => {
    const input = getControlledElement(button);
    const isMasked = input.type === 'password';
    input.type = isMasked ? 'text' : 'password';
    button.textContent = isMasked ? 'Hide' : 'Show';
  });
}

for (const button of document.querySelectorAll('[data-copy]')) {
  // navigator.clipboard exists only in a secure context.
  button.hidden = !window.isSecureContext;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(getControlledElement(button).textContent);
    button.textContent = 'Copied';
  });
}

// Blocks a second submission while the first is in progress.
for (const form of document.forms) {
  form.addEventListener('submit', (event) => {
    if (form.hasAttribute('aria-busy')) event.preventDefault();
    form.setAttribute('aria-busy', 'true');
  });
  const enableForm = () => form.removeAttribute('aria-busy');
  form.addEventListener('input', enableForm);
  window.addEventListener('pageshow', enableForm);
}
