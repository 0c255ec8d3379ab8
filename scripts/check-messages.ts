import {execSync} from 'node:child_process';
import {isDeepStrictEqual} from 'node:util';
import english from '../messages/en.json';
import korean from '../messages/ko.json';
import nativeEnglish from '../messages/native/en.json';
import nativeKorean from '../messages/native/ko.json';
import {runCommand} from './lib/command';

type Messages = Record<string, string>;

/** A word in braces, unless it is the text of one case of a plural or a select. */
const placeholders = (message: string) =>
  [...new Set(message.match(/(?<=(?<!(\d|other) )\{)[a-z]\w*(?=[,}])/g))]
    .sort()
    .join();

function compare(source: Messages, translation: Messages): string[] {
  return Object.keys({...source, ...translation}).flatMap(id => {
    const [original, translated] = [source[id], translation[id]];
    if (!original) return `${id} is in Korean only`;
    if (!translated) return `${id} lacks its Korean`;
    return placeholders(original) === placeholders(translated)
      ? []
      : `${id} has other placeholders in Korean`;
  });
}

runCommand(() => {
  const extracted = execSync('npm run -s messages:print', {encoding: 'utf8'});
  const faults = [
    ...compare(english, korean),
    ...compare(nativeEnglish.ios, nativeKorean.ios),
    ...compare(nativeEnglish.android, nativeKorean.android),
  ];
  if (!isDeepStrictEqual(JSON.parse(extracted), english)) {
    faults.push('messages/en.json is out of date: run "npm run messages"');
  }
  if (faults.length) throw new Error(faults.join('\n'));
  console.log(`All ${Object.keys(english).length} messages have their Korean.`);
});
