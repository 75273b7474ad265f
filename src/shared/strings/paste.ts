export const paste = {
  tooLarge: (kilobytes: number): string =>
    `That is too large: a body can hold at most ${kilobytes} KB. Nothing was pasted.`,
  mediaLeftOut: 'Some pictures or audio did not come with the text. Add a picture by itself.',
  pictureLinked:
    'Pictures that are only a web address are never fetched, and became links. To keep one, copy the picture itself.',
  picturesInCode: 'A block of code holds only plain text, so its pictures were left out.',
  embeddedLeftOut: 'A video or an embedded page was left out.',
  fileLeftOut: 'Only text was pasted, without the file that came with it.',
  linksLeftOut: 'A link that does not lead to a web page became plain text.',
  highlightsLeftOut: 'Highlights became plain text.',
  overlineLeftOut: 'A line over a longer text or over code was left out.',
  plainInCode: 'A block of code holds only plain text, so its links or strikes were left out.',
  stackFlattened: 'Text that stood in two rows was put on one line.',
  signsUnknown: 'Some signs of a picture font came as other characters.',
  formulaGap: '[formula]',
  formulasLeftOut:
    'A formula came without a source that can be read. Add it where [formula] stands.',
  tablesSplit: (limit: number): string =>
    `Tables are limited to ${limit} × ${limit}, so a larger one was split.`,
  propertiesLeftOut: 'The title, category and dates above the text were left out.',
} as const;
