/** Leaves the app for the page, which leads back when it is done. */
export async function visitServerPage(url: string): Promise<void> {
  location.assign(url);
}
