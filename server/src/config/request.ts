export type RequestHeaders = Record<string, string>;

const REDIRECTS = [301, 302, 303, 307, 308];
const MOST_REDIRECTS = 20;

interface RequestOptions {
  signal: AbortSignal;
  /** For every host on the way. */
  headers: RequestHeaders;
  /** For the URL's own origin, until a redirect leaves it. */
  secrets: RequestHeaders;
}

/** Undefined where it is no well-formed http(s) URL. */
export function parseUrl(text: string): URL | undefined {
  const isSound = /^\s*https?:\/\/[^/]/i.test(text) && URL.canParse(text);
  return isSound ? new URL(text) : undefined;
}

/** `fetch` refuses these too, but repeats the whole URL. */
function checkedUrl(text: string): URL {
  const url = parseUrl(text);
  if (!url) throw new Error('expected an address such as https://host/path');
  if (url.username || url.password) {
    throw new Error('a URL cannot hold a user name or a password');
  }
  return url;
}

function redirectedUrl(location: string, from: URL): URL {
  // Hosts send UTF-8, and a header is read as Latin-1.
  const text = Buffer.from(location, 'latin1').toString();
  try {
    return checkedUrl(new URL(text, from).href);
  } catch {
    throw new Error('it redirects to an address that cannot be used');
  }
}

/**
 * A GET that follows redirects itself, since `fetch` would hand a header such
 * as `x-api-key` to whichever host they lead to.
 *
 * @throws Error for any answer but a success or a 304.
 */
export async function request(
  address: string,
  { signal, headers, secrets }: RequestOptions,
): Promise<Response> {
  let url = checkedUrl(address);
  const { origin } = url;
  let hasLeft = false;
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
    hasLeft ||= url.origin !== origin;
    const response = await fetch(url, {
      signal,
      redirect: 'manual',
      headers: hasLeft ? headers : { ...headers, ...secrets },
    });
    const { ok, status } = response;
    if (ok || status === 304) return response;
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location || !REDIRECTS.includes(status)) {
      const hint =
        hasLeft && Object.keys(secrets).length > 0
          ? ' after a redirect to another origin, where your headers are not sent'
          : '';
      throw new Error(`the server answered ${status}${hint}`);
    }
    url = redirectedUrl(location, url);
  }
  throw new Error(`it redirects more than ${MOST_REDIRECTS} times`);
}
