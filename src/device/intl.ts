import {getLocales, type Locale} from 'expo-localization';
import {createIntl, type IntlShape} from 'react-intl';
import korean from '../../messages/ko.json';

/** The first of the phone's languages that the app speaks, or else English. */
export function phoneIntl(locales: Locale[] = getLocales()): IntlShape {
  const language = locales
    .map(locale => locale.languageCode)
    .find(code => code === 'ko' || code === 'en');
  return createIntl({
    defaultLocale: 'en',
    ...(language === 'ko' ? {locale: 'ko', messages: korean} : {locale: 'en'}),
  });
}
