const meta = (name: string): string | undefined =>
  document.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content;

/** The backend writes these into the page, which is also kept for offline. */
export const brand = {
  name: meta('application-name'),
  color: meta('brand-color'),
};
