import {namesOf} from './names';

test.each([
  ['종로구', 'Jongno-gu', 'Jongno'],
  ['왕십리2동', 'Wangsimni 2-dong', 'Wangsimni 2'],
  ['신림동', 'Sillim-dong', 'Sillim'],
  ['온양1동', 'Onyang 1-dong', 'Onyang 1'],
  ['묵호동', 'Mukho-dong', 'Mukho'],
  ['압해읍', 'Aphae-eup', 'Aphae'],
  ['밀양시', 'Miryang-si', 'Miryang'],
  ['고양시 덕양구', 'Goyang-si Deogyang-gu', 'Goyang Deogyang'],
  ['창원시 마산합포구', 'Changwon-si Masanhappo-gu', 'Changwon Masanhappo'],
  ['삼죽면', 'Samjuk-myeon', 'Samjuk'],
  ['중구', 'Jung-gu', 'Jung-gu'],
  ['홍제1동', 'Hongje 1-dong', 'Hongje 1'],
  ['상일제1동', 'Sangil 1-dong', 'Sangil 1'],
  ['성수1가2동', 'Seongsu 1-ga 2-dong', 'Seongsu 1-ga 2'],
  ['종로5·6가동', 'Jongno 5·6-ga-dong', 'Jongno 5·6-ga'],
  ['불로·봉무동', 'Bullo·Bongmu-dong', 'Bullo·Bongmu'],
  ['서울특별시', 'Seoul', 'Seoul'],
  ['세종특별자치시', 'Sejong', 'Sejong'],
  ['경기도', 'Gyeonggi-do', 'Gyeonggi'],
  ['충청북도', 'Chungcheongbuk-do', 'Chungbuk'],
])('%s is %s', (name, full, short) => {
  expect(namesOf(name).en).toEqual({full, short});
});

test('Korean names are shortened as people say them', () => {
  const names = ['경상남도', '경기도', '부산광역시', '수원시 장안구', '마포구'];
  expect(names.map(name => namesOf(name).ko.short)).toEqual([
    '경남',
    '경기',
    '부산',
    '수원 장안구',
    '마포구',
  ]);
});
