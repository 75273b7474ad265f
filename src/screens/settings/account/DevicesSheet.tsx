import Globe from 'lucide-react-native/icons/globe';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEndSessionsMutation, useListDevicesMutation } from '../../../api/hooks/account';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Icon, type Glyph } from '../../../components/Icon';
import { Sheet } from '../../../components/layout/Sheet';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../components/theme';
import type { Device, DeviceKind } from '../../../models/protocol/account';
import type { Failure } from '../../../shared/failure';
import { strings } from '../../../shared/strings';
import { space } from '../../../shared/theme';
import { whenOf } from './whenOf';

const words = strings.profile;

const GLYPHS: Record<DeviceKind, Glyph> = {
  ios: Smartphone,
  android: Smartphone,
  browser: Globe,
  unknown: MonitorSmartphone,
};

interface LineProps {
  device: Device;
  isBusy: boolean;
  onEnd(): void;
}

function DeviceLine({ device, isBusy, onEnd }: LineProps): ReactNode {
  const styles = useStyles();
  const kind = words.kinds[device.kind];
  const use = device.isCurrent ? words.thisDevice : words.lastUsed(whenOf(device.lastUsedAt));
  return (
    <View role="listitem" style={styles.line}>
      <Icon glyph={GLYPHS[device.kind]} tone="accent" />
      <View style={styles.words}>
        <Text variant="label">{kind}</Text>
        <Text variant="small" tone="pencil">
          {use}
        </Text>
      </View>
      {!device.isCurrent && (
        <Button
          kind="quiet"
          label={words.end}
          aria-label={words.endOne(kind, use)}
          disabled={isBusy}
          onPress={onEnd}
          style={styles.end}
        />
      )}
    </View>
  );
}

export function DevicesSheet({ onClose }: { onClose(): void }): ReactNode {
  const [list, listing] = useListDevicesMutation();
  const [endSessions, ending] = useEndSessionsMutation();
  const [ended, setEnded] = useState<Device[]>([]);
  useEffect(() => void list(), [list]);
  const devices = listing.data?.filter(device => !ended.includes(device));
  const others = devices?.filter(device => !device.isCurrent) ?? [];
  const failure = (listing.error ?? ending.error) as Failure | undefined;

  async function end(device?: Device): Promise<void> {
    const { error } = await endSessions(device?.id ?? null);
    if (!error) setEnded([...ended, ...(device ? [device] : others)]);
  }

  return (
    <Sheet
      closesAtTop
      title={words.devices}
      message={words.aboutDevices}
      closeLabel={strings.done}
      onClose={onClose}
    >
      {devices && (
        <View role="list">
          {devices.map(device => (
            <DeviceLine
              key={device.id}
              device={device}
              isBusy={ending.isLoading}
              onEnd={() => end(device)}
            />
          ))}
        </View>
      )}
      <Notice message={failure?.kind === 'offline' ? words.connectForDevices : failure?.message} />
      {listing.error ? (
        <Button label={strings.retry} onPress={() => list()} />
      ) : others.length > 0 ? (
        <Button
          kind="danger"
          label={words.endOthers}
          disabled={ending.isLoading}
          onPress={() => end()}
        />
      ) : (
        <Text variant="small" tone="pencil" aria-live="polite">
          {devices ? words.noOthers : words.loadingDevices}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  words: { flexGrow: 1, flexBasis: '55%' },
  end: { marginStart: 'auto' },
}));
