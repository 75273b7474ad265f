// React Native's Modal, after Modal.js and RCTModalHostViewComponentView.mm. UIKit presents or
// dismisses one thing at a time. It drops what it is asked for meanwhile, and reports nothing of it.
// Android reports no dismissal.
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';
import { disk } from './opSqlite';

let state;

/**
 * Each test starts with a new one. A move takes `moveMs`, and `layers` are what lies over the app.
 * With `isBusy`, something else is moving, such as a file dialog.
 */
export function presenter() {
  if (state?.wipes !== disk.wipes) state = { wipes: disk.wipes, moveMs: 0, layers: new Set() };
  return state;
}

function move(system, done) {
  if (!system.moveMs) return done();
  system.isBusy = Platform.OS === 'ios';
  setTimeout(() => {
    system.isBusy = false;
    done();
  }, system.moveMs);
}

export default function Modal({ visible = true, onShow, onDismiss, ...props }) {
  const [isShown, setIsShown] = useState(false);
  const report = useEffectEvent(shown => {
    setIsShown(shown);
    if (shown) onShow?.();
    else if (Platform.OS === 'ios') onDismiss?.();
  });

  useEffect(() => {
    const [system, layer] = [presenter(), {}];
    if (!visible || system.isBusy || (Platform.OS === 'ios' && system.layers.size > 0)) return;
    system.layers.add(layer);
    move(system, () => report(true));
    return () => {
      if (system.isBusy) return;
      move(system, () => {
        system.layers.delete(layer);
        report(false);
      });
    };
  }, [visible]);

  return isShown && <View testID="modal" {...props} />;
}
