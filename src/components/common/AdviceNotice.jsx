import { Notice } from './Notice';

/** @param isTip Omits the title, for advice after nothing went wrong. */
export function AdviceNotice({ message, isTip }) {
  return (
    <Notice
      icon="lightbulb-on-outline"
      title={isTip ? null : 'What to try'}
      message={message}
    />
  );
}
