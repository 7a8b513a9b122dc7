import { useEffect, useEffectEvent, useState } from 'react';
import {
  buildRedirectUrl,
  isCorrectLogin,
  renderSignInPage,
} from '../network/signInPage';
import './systemBrowser.css';

/** Without a server, the test network's page and its responses are rendered here. */
function InMemoryPage({ url, onRedirect }) {
  const [isLoginWrong, setIsLoginWrong] = useState(false);

  function handleSubmit(event) {
    event.preventDefault();
    const state = url.searchParams.get('state');
    if (event.submitter.value === 'deny') {
      onRedirect(buildRedirectUrl({ state }));
    } else if (isCorrectLogin(new FormData(event.target))) {
      onRedirect(buildRedirectUrl({ state, code: 'in-memory-code' }));
    } else {
      setIsLoginWrong(true);
    }
  }

  return (
    <iframe
      title="Browser"
      srcDoc={renderSignInPage({ isLoginWrong })}
      onLoad={({ target }) =>
        target.contentDocument.addEventListener('submit', handleSubmit)
      }
    />
  );
}

function ServerPage({ url, onRedirect }) {
  const handleMessage = useEffectEvent(({ origin, data }) => {
    if (origin === url.origin) {
      onRedirect(data.redirectUrl);
    }
  });

  useEffect(() => {
    const listener = event => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return <iframe title="Browser" src={url.href} />;
}

/** The fake phone's browser. It opens only the test network's sign-in page. */
export function SystemBrowser({ environment }) {
  const { controls, phone } = environment;
  const [url, setUrl] = useState(null);
  const Page = environment.usesRealServer() ? ServerPage : InMemoryPage;

  useEffect(() => {
    function openPage(href) {
      if (href.includes('/oauth/authorize?')) {
        setUrl(new URL(href));
      }
    }
    phone.events.on('urlOpened', openPage);
    return () => phone.events.off('urlOpened', openPage);
  }, [phone]);

  function returnToApp(redirectUrl) {
    setUrl(null);
    controls.openDeepLink(redirectUrl);
  }

  return (
    url && (
      <div className="system-browser">
        <header>
          <button type="button" onClick={() => setUrl(null)}>
            Close
          </button>
          <span>{url.host}</span>
        </header>
        <Page url={url} onRedirect={returnToApp} />
      </div>
    )
  );
}
