async function openTab(url) {
  window.open(url, '_blank', 'noopener');
}

export const links = {
  open: openTab,
  openDocument: openTab,
  openSettings: async () => window.alert("On a phone, this opens the app's settings."),
};
