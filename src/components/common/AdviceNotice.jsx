import { Notice } from './Notice';

export function AdviceNotice({ message }) {
  return (
    <Notice icon="lightbulb-on-outline" title="What to try" message={message} />
  );
}
