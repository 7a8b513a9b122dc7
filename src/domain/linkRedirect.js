const REDIRECT_PATTERN =
  /^com\.voltspan\.app:\/\/autocharge\/([\w-]+)\/?(\?[^#]*)/;

/**
 * Parses the URL with which a network's sign-in page returns to the app.
 * Returns null for any other URL. A missing or malformed parameter is null.
 */
export function parseLinkRedirect(url) {
  const [, networkId, query] = REDIRECT_PATTERN.exec(url) ?? [];
  if (!networkId) {
    return null;
  }
  return {
    networkId,
    state: getParameter(query, 'state'),
    code: getParameter(query, 'code'),
    error: getParameter(query, 'error'),
  };
}

// React Native's URLSearchParams truncates a value at "=", which a code may hold.
function getParameter(query, name) {
  const match = new RegExp(`[?&]${name}=([^&]+)`).exec(query);
  try {
    return match && decodeURIComponent(match[1].replace(/\+/g, ' '));
  } catch {
    return null;
  }
}
