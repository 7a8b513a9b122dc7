import networkData from './networkData.json';

const { name, login } = networkData;

const STYLE = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f3f7f5; color: #10241d; font: 16px/1.45 system-ui, sans-serif; }
  main { max-width: 420px; margin: auto; padding: 32px 20px; }
  header { display: flex; align-items: center; gap: 10px; font-size: 18px; font-weight: 700; }
  header svg { width: 36px; padding: 7px; border-radius: 10px; background: #0b6b4f; fill: #fff; }
  h1 { margin: 28px 0 8px; font-size: 26px; line-height: 1.2; }
  p { margin: 0 0 20px; color: #44584f; }
  label { display: block; margin-bottom: 14px; font-size: 14px; font-weight: 600; }
  input { width: 100%; margin-top: 6px; padding: 13px; border: 1px solid #7d9188; border-radius: 8px; font: 16px system-ui, sans-serif; }
  button, a { display: block; width: 100%; margin-top: 10px; padding: 14px; border: 0; border-radius: 8px; background: #0b6b4f; color: #fff; font: 600 16px system-ui, sans-serif; text-align: center; text-decoration: none; cursor: pointer; }
  button[value='deny'] { background: none; color: #0b6b4f; }
  [role='alert'] { margin: 0; color: #b3261e; }
  footer { margin-top: 20px; padding: 12px; border-radius: 8px; background: #fff3c4; font-size: 13px; }
`;

function renderPage(content) {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${name}</title>
  <style>${STYLE}</style>
  <main>
    <header><svg viewBox="0 0 24 24" aria-hidden="true"><path d="M11 15H6l7-14v8h5l-7 14z"/></svg>${name}</header>
    ${content}
  </main>
</html>`;
}

export function renderSignInPage({ isLoginWrong = false } = {}) {
  return renderPage(`
    <h1>Sign in to link Voltspan</h1>
    <p>Voltspan will be able to start chargers with your account.</p>
    <form method="post">
      <label>Email<input name="email" type="email" value="${login.email}"></label>
      <label>Password<input name="password" type="password" value="${login.password}"></label>
      ${isLoginWrong ? '<p role="alert">That email and password don’t match.</p>' : ''}
      <button name="decision" value="allow">Sign in and allow</button>
      <button name="decision" value="deny" formnovalidate>Don’t allow</button>
    </form>
    <footer>A local network for development. Nothing is billed. Its login is
      <b>${login.email}</b> with the password <b>${login.password}</b>.</footer>`);
}

/**
 * On a phone the page opens `redirectUrl`. The preview has no handler for the
 * app's scheme, so inside its frame the page posts the URL to it instead.
 */
export function renderReturnPage(redirectUrl) {
  return renderPage(`
    <h1>Returning to Voltspan</h1>
    <a href="${redirectUrl}">Open Voltspan</a>
    <script>
      const redirectUrl = document.links[0].href;
      if (parent === window) location.replace(redirectUrl);
      else parent.postMessage({ redirectUrl }, '*');
    </script>`);
}

export function isCorrectLogin(form) {
  return (
    form.get('email')?.trim().toLowerCase() === login.email &&
    form.get('password') === login.password
  );
}

export const REDIRECT_URI = `com.voltspan.app://autocharge/${networkData.id}`;

/** Without a `code`, the URL reports that the driver denied access. */
export function buildRedirectUrl({ state, code }) {
  const outcome = code ? { code } : { error: 'access_denied' };
  return `${REDIRECT_URI}?${new URLSearchParams({ ...outcome, state })}`;
}
