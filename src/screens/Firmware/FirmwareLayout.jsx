import { useNavigation } from '@react-navigation/native';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';

export const FIRMWARE_TITLE = 'Firmware update';

/** A Screen with the Firmware header, which is part of `hero` if there is one. */
export function FirmwareLayout({ hero, ...screenProps }) {
  const navigation = useNavigation();
  const header = (
    <ScreenHeader title={FIRMWARE_TITLE} onBack={navigation.goBack} />
  );
  if (!hero) {
    return <Screen {...screenProps} header={header} />;
  }
  return (
    <Screen
      {...screenProps}
      hero={
        <>
          {header}
          {hero}
        </>
      }
    />
  );
}
