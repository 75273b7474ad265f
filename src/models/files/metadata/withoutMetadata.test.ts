import { JPEG, PLACE, png, withExif } from '../../../../test/files.mjs';
import { identify } from '../identify';
import { isCutOff } from '../isCutOff';
import { withoutMetadata } from './withoutMetadata';

/** Four pixels square, as libvips writes them, with PLACE in both Exif and XMP. */
const WRITTEN = {
  png: `iVBORw0KGgoAAAANSUhEUgAAAAQAAAAECAIAAAAmkwkpAAABEGVYSWZJSSoACAAAAAgADgECAA4AAAB+AAAAEgEDAAEA
    AAABAAAAGgEFAAEAAABuAAAAGwEFAAEAAAB2AAAAKAEDAAEAAAACAAAAEwIDAAEAAAABAAAAaYcEAAEAAACMAAAAJYgE
    AAEAAADaAAAAAAAAADhjAADoAwAAOGMAAOgDAABUYWtlbiBhdCBob21lAAYAAJAHAAQAAAAwMjEwAZEHAAQAAAABAgMA
    AKAHAAQAAAAwMTAwAaADAAEAAAD//wAAAqAEAAEAAAAEAAAAA6AEAAEAAAAEAAAAAAAAAAIAAQACAAIAAABOAAAAAgAF
    AAMAAAD4AAAAAAAAADAAAAABAAAAMwAAAAEAAAAeAAAAAQAAAO+LvUwAAAAJcEhZcwAAA+gAAAPoAbV7UmsAAABPelRY
    dFhNTDpjb20uYWRvYmUueG1wAAAImbOpsKrILchNLUlUqMjNySu2qrBVSkzJT0q1yiu2AgnrK9mFJGan5ikklihk5Oem
    2ujDddgBAKtDFdzoUBHMAAAADklEQVQImWOIQgIMxHEAtwMQ4blxeZ0AAAAASUVORK5CYII=`,
  webp: `UklGRpoBAABXRUJQVlA4WAoAAAAMAAAAAwAAAwAAVlA4IBgAAAAwAQCdASoEAAQAAUAmJaQAA3AA/vBPwABFWElGFgEA
    AEV4aWYAAElJKgAIAAAACAAOAQIADgAAAH4AAAASAQMAAQAAAAEAAAAaAQUAAQAAAG4AAAAbAQUAAQAAAHYAAAAoAQMA
    AQAAAAIAAAATAgMAAQAAAAEAAABphwQAAQAAAIwAAAAliAQAAQAAANoAAAAAAAAAOGMAAOgDAAA4YwAA6AMAAFRha2Vu
    IGF0IGhvbWUABgAAkAcABAAAADAyMTABkQcABAAAAAECAwAAoAcABAAAADAxMDABoAMAAQAAAP//AAACoAQAAQAAAAQA
    AAADoAQAAQAAAAQAAAAAAAAAAgABAAIAAgAAAE4AAAACAAUAAwAAAPgAAAAAAAAAMAAAAAEAAAAzAAAAAQAAAB4AAAAB
    AAAAWE1QID0AAAA8eDp4bXBtZXRhIHhtbG5zOng9ImFkb2JlOm5zOm1ldGEvIj5UYWtlbiBhdCBob21lPC94OnhtcG1l
    dGE+AA==`,
  avif: `AAAAHGZ0eXBhdmlmAAAAAG1pZjFhdmlmbWlhZgAAAWFtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAA
    AAAAAAAAAEZpbG9jAAAAAERAAAMAAQAAAAABhQABAAAAAAAAAB4AAgAAAAABowABAAAAAAAAARoAAwAAAAACvQABAAAA
    AAAAAD0AAABiaWluZgAAAAAAAwAAABVpbmZlAgAAAAABAABhdjAxAAAAABVpbmZlAgAAAQACAABFeGlmAAAAACppbmZl
    AgAAAQADAABtaW1lAGFwcGxpY2F0aW9uL3JkZit4bWwAAAAAAA5waXRtAAAAAAABAAAAVmlwcnAAAAA4aXBjbwAAAAxh
    djFDgSACAAAAABRpc3BlAAAAAAAAAAQAAAAEAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAgMAAAAo
    aXJlZgAAAAAAAAAOY2RzYwACAAEAAQAAAA5jZHNjAAMAAQABAAABfW1kYXQSAAoIOAR9pAQ0GkAyEBlCYwTAADQAAJBA
    yRxhRyAAAAAGRXhpZgAASUkqAAgAAAAIAA4BAgAOAAAAfgAAABIBAwABAAAAAQAAABoBBQABAAAAbgAAABsBBQABAAAA
    dgAAACgBAwABAAAAAgAAABMCAwABAAAAAQAAAGmHBAABAAAAjAAAACWIBAABAAAA2gAAAAAAAAA4YwAA6AMAADhjAADo
    AwAAVGFrZW4gYXQgaG9tZQAGAACQBwAEAAAAMDIxMAGRBwAEAAAAAQIDAACgBwAEAAAAMDEwMAGgAwABAAAA//8AAAKg
    BAABAAAABAAAAAOgBAABAAAABAAAAAAAAAACAAEAAgACAAAATgAAAAIABQADAAAA+AAAAAAAAAAwAAAAAQAAADMAAAAB
    AAAAHgAAAAEAAAA8eDp4bXBtZXRhIHhtbG5zOng9ImFkb2JlOm5zOm1ldGEvIj5UYWtlbiBhdCBob21lPC94OnhtcG1l
    dGE+`,
};
const bytesOf = format => Buffer.from(WRITTEN[format], 'base64');
const cleaned = bytes => Buffer.from(withoutMetadata(bytes));

test.each(Object.keys(WRITTEN))('a %s loses its location, and stays whole', format => {
  const [before, after] = [bytesOf(format), cleaned(bytesOf(format))];
  expect([before.includes(PLACE), after.includes(PLACE)]).toEqual([true, false]);
  expect(identify(after)).toMatchObject({ extension: format, width: 4, height: 4 });
  expect(isCutOff(after, identify(after))).toBe(false);
  expect(cleaned(after)).toEqual(after);
});

test('an AVIF’s pixels stay where they are', () => {
  const [before, after] = [bytesOf('avif'), cleaned(bytesOf('avif'))];
  const [start, end] = [before.indexOf('mdat'), before.lastIndexOf('Exif') - 4];
  expect(end - start).toBeGreaterThan(20);
  expect(after.subarray(start, end)).toEqual(before.subarray(start, end));
});

test.each([JPEG, png(4, 3)])('what follows the end of picture %# goes', picture =>
  expect(cleaned(Buffer.concat([picture, withExif(JPEG, 1)]))).toEqual(picture),
);

test('a picture that cannot be cleaned is refused', () => {
  const tiff =
    '49492a00080000000200' + '000103000100000004000000010103000100000004000000' + '00000000';
  expect(() => cleaned(Buffer.from(tiff, 'hex'))).toThrow('It is a TIFF');
  expect(() => cleaned(bytesOf('webp').subarray(0, 50))).toThrow('cut off or damaged');
});
