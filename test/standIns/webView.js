// Speaks the page's side of the protocol. The real page is tested in browsers.
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { filesIn } from '../../src/models/body/files';

/** Every page that runs: the one that views and cards share, and an open editor's. */
export const pages = [];

/** A page starts once `until` has resolved, as one does on a slow phone. */
export const starting = { until: undefined };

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
  /** The files that it has been sent, in base64, or null for one that is missing. */
  files: {},
  playing: [],
  send,
  type(html) {
    this.html = html;
    send({ type: 'content', html });
  },
  hold(files) {
    const held = this.files;
    this.files = Object.fromEntries(files.map(file => [file, held[file]]));
    for (const file of Object.keys(this.files))
      if (!(file in held)) send({ type: 'needFile', file });
  },
  receive(message) {
    this.received.push(message);
    if (message.type === 'show') {
      Object.assign(this, { html: message.html, editable: message.editable, composing: '' });
      this.playing = [];
      this.hold([...filesIn(message.html), ...(message.ahead ?? [])]);
    }
    if (message.type === 'file' && message.file in this.files) {
      this.files[message.file] = message.base64;
    }
    if (message.type === 'play') this.playing = message.files;
    // It stores a picture as it comes. The real page draws it anew first.
    if (message.type === 'addPicture') send({ type: 'storeFile', base64: message.base64 });
    if (message.type === 'stored') {
      const { file, problem } = message;
      if (file) this.type(`${this.html}<p><img data-file="${file}" width="4" height="3"></p>`);
      send({ type: 'added', problems: file ? [] : [`A picture was not added. ${problem}`] });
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
    const started = startPage(message => send(message));
    pages.push(started);
    function run() {
      running.current = started;
      send({ type: 'ready' });
    }
    if (starting.until) starting.until.then(run);
    else run();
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
