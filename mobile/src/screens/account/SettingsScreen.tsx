import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { NotificationSettings } from './NotificationSettings';
import { ListRow, RowGroup } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useAccount, useDownloadAccountData } from '../../data/account';
import type { RootScreenProps } from '../../navigation/types';
import { useAppearanceStore } from '../../stores/appearance';
import { useIsSignedIn } from '../../stores/session';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const isSignedIn = useIsSignedIn();
  const account = useAccount();
  const { appearance, setAppearance } = useAppearanceStore();
  const downloadData = useDownloadAccountData();
  return (
    <ScrollScreen>
      {isSignedIn && account && <NotificationSettings account={account} />}
      <SectionHeader title="Appearance" />
      <SegmentedControl
        role="radio"
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={setAppearance}
      />
      <SectionHeader title="Your data" />
      <RowGroup>
        {isSignedIn && (
          <ListRow
            icon="at"
            title="Email address"
            subtitle={account?.email}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
        )}
        {isSignedIn && (
          <ListRow
            icon="eye-off"
            title="Hidden jobs and companies"
            onPress={() => navigation.navigate('HiddenItems')}
          />
        )}
        {isSignedIn && (
          <ListRow
            icon="download"
            title="Download my data"
            value={downloadData.isPending ? 'Preparing…' : undefined}
            onPress={downloadData.isPending ? undefined : downloadData.mutate}
          />
        )}
        <ListRow
          icon="shield-checkmark"
          title="What Jobfinch stores"
          onPress={() => navigation.navigate('StoredData')}
        />
      </RowGroup>
      <Text variant="caption" color="muted" align="center">
        {`Jobfinch ${Constants.expoConfig?.version}`}
      </Text>
    </ScrollScreen>
  );
}
