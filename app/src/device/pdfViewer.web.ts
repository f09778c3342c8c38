/** Shows a PDF in a tab of its own. The tab opens before the address is known, while the press still allows one. */
export async function viewPdf(getUrl: () => Promise<string>): Promise<void> {
  const tab = window.open();
  if (!tab) throw new Error('The browser opened no tab.');
  tab.opener = null;
  try {
    tab.location.replace(await getUrl());
  } catch (error) {
    tab.close();
    throw error;
  }
}
