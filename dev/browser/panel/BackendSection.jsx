import { useEffect, useState } from 'react';
import { ButtonRow, Checkbox, Section, Select } from './PanelInputs';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 4;

const FAULTS = {
  None: null,
  'Status 500': { status: 500 },
  'Status 429': { status: 429, code: 'throttled', retryAfterSeconds: 60 },
  'Status 400': { status: 400, code: 'badRequest' },
  'Delay of 5 s': { delayMs: 5000 },
  'No response': { isHanging: true },
};

function MessageList({ messages }) {
  if (messages.length === 0) {
    return <p className="panel-field">No mail yet.</p>;
  }
  return messages.slice(0, VISIBLE_MESSAGE_COUNT).map(message => (
    <p key={message.id} className="panel-field">
      {message.to} <code>{message.code ?? message.subject}</code>
    </p>
  ));
}

function ServerMessageList() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    async function loadMessages() {
      const response = await fetch('/mailbox/messages').catch(() => null);
      if (response?.ok) {
        setMessages(await response.json());
      }
    }
    const intervalId = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return <MessageList messages={messages} />;
}

function FaultControls({ controls }) {
  const [faultName, setFaultName] = useState('None');

  function selectFault(name) {
    controls.setBackendFault('*', FAULTS[name]);
    setFaultName(name);
  }

  return (
    <>
      <Select
        label="Fault on every route"
        value={faultName}
        options={Object.keys(FAULTS)}
        onChange={selectFault}
      />
      <Checkbox
        label="Corrupt the image download"
        isChecked={controls.getBackendState().firmware.isDownloadCorrupt}
        onChange={controls.setDownloadCorrupt}
      />
      <ButtonRow
        actions={{
          'Expire tokens': controls.expireTokens,
          'Expire codes': controls.expireSignInCodes,
        }}
      />
    </>
  );
}

export function BackendSection({ environment }) {
  const { controls } = environment;
  const usesRealServer = environment.usesRealServer();

  return (
    <>
      <Section title="Mailbox">
        {usesRealServer ? (
          <ServerMessageList />
        ) : (
          <MessageList messages={controls.listMail()} />
        )}
      </Section>
      <Section title="Backend">
        <p className="panel-field">
          Requests go to
          <code>{usesRealServer ? 'Django server' : 'In-memory backend'}</code>
        </p>
        <p className="panel-note">
          Scenarios that start with an account use the in-memory backend.
        </p>
        {!usesRealServer && <FaultControls controls={controls} />}
      </Section>
    </>
  );
}
