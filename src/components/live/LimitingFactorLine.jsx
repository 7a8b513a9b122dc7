import { formatCurrent, formatWholePower } from '../../utils/formatReadings';
import { StatusLine } from '../common/StatusLine';

const SOURCES = {
  car: {
    icon: 'car-electric',
    title: 'The car sets the speed.',
    describeLimit: () => 'It gets all it asks for.',
  },
  charger: {
    icon: 'ev-station',
    title: 'The charger sets the speed.',
    describeLimit: limitText => `It is at its ${limitText} limit.`,
  },
  powerLimit: {
    icon: 'tune-variant',
    title: 'Your power limit sets the speed.',
    describeLimit: limitText => `It is ${limitText}.`,
  },
  adapter: {
    icon: 'ev-plug-ccs2',
    title: 'The adapter sets the speed.',
    describeLimit: limitText => `It is at its ${limitText} limit.`,
  },
};

export function LimitingFactorLine({ source, limitA, limitKw }) {
  const { icon, title, describeLimit } = SOURCES[source];
  const limitText =
    limitKw === null ? formatCurrent(limitA) : formatWholePower(limitKw);
  return (
    <StatusLine
      icon={icon}
      iconColor="powerLine"
      title={title}
      detail={describeLimit(limitText)}
    />
  );
}
