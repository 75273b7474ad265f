// Speaks the page's side of the protocol. The real page is tested in browsers.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** Every page that runs: the one that views and cards share, and an open editor's. */
export const pages = [];

const inFront = () => pages.findLast(({ editable }) => editable) ?? pages.at(-1) ?? {};

/** The page that the learner sees. */
export const page = new Proxy(
  {},
  {
    get: (_, name) => inFront()[name],
    set: (_, name, value) => Reflect.set(inFront(), name, value),
  },
);

const startPage = send => ({
  html: '',
  editable: false,
  /** What the keyboard has not yet handed to the page. */
  composing: '',
  /** Whether typing goes to the page. Only `requestFocus` takes the keyboard from a native field. */
  focused: false,
  received: [],
  send,
  type(html) {
    this.html = html;
    send({ type: 'content', html });
  },
  receive(message) {
    this.received.push(message);
    if (message.type === 'show') {
      Object.assign(this, { html: message.html, editable: message.editable, composing: '' });
    }
    if (message.type === 'snapshot') {
      this.focused = false;
      send({ type: 'snapshot', html: this.html + this.composing });
      if (message.empties) Object.assign(this, { html: '', composing: '' });
    }
    if (message.type === 'follow') {
      send({ type: 'snapshot', html: this.html });
      if (this.html === message.from) this.html = message.to;
    }
    if (message.type === 'prepend') this.type(message.html + this.html);
  },
});

export function WebView({ ref, ...props }) {
  const running = useRef();
  const send = useEffectEvent(message =>
    props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }),
  );

  useEffect(() => {
    const started = (running.current = startPage(message => send(message)));
    pages.push(started);
    send({ type: 'ready' });
    return () => void pages.splice(pages.indexOf(started), 1);
  }, []);

  useImperativeHandle(ref, () => ({
    // Focus moves at once, while a message is a script that the page runs later, if it has loaded.
    requestFocus() {
      if (running.current) running.current.focused = true;
    },
    postMessage(json) {
      const loaded = running.current;
      Promise.resolve().then(() => loaded?.receive(JSON.parse(json)));
    },
  }));

  return <View testID="web-view" {...props} />;
}
