// Speaks the page's side of the protocol. The real page is tested in Chromium.
import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

export const page = {
  html: '',
  /** What the keyboard has not yet handed to the page. */
  composing: '',
  received: [],
  send: undefined,
  type(html) {
    this.html = html;
    this.send({ type: 'content', html });
  },
};

export function WebView({ ref, ...props }) {
  const onMessage = useRef();
  useEffect(() => {
    onMessage.current = props.onMessage;
  });

  useEffect(() => {
    const send = message => onMessage.current({ nativeEvent: { data: JSON.stringify(message) } });
    Object.assign(page, { html: '', composing: '', received: [], send });
    send({ type: 'ready' });
  }, []);

  useImperativeHandle(ref, () => ({
    requestFocus() {},
    postMessage(json) {
      const message = JSON.parse(json);
      page.received.push(message);
      if (message.type === 'show') page.html = message.html;
      if (message.type === 'snapshot')
        page.send({ type: 'snapshot', html: page.html + page.composing });
    },
  }));

  return <View testID="web-view" {...props} />;
}
