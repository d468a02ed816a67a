function nameDialogs(): void {
  for (const dialog of document.querySelectorAll('[aria-modal]')) {
    const title = dialog.querySelector('[role="heading"]')?.textContent;
    if (title) dialog.setAttribute('aria-label', title);
  }
}

/**
 * Names each sheet after its title. In a browser a Modal is an ARIA dialog, which needs a name, and
 * react-native-actions-sheet 10 passes no label to its Modal. Remove this when it does.
 */
export function observeDialogs(): void {
  new MutationObserver(nameDialogs).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
