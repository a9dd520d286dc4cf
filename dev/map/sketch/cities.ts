import { city, landmark, park, river, street, type Feature } from './features';

// prettier-ignore
const DAEJEON: Feature[] = [
  landmark('대전역|Daejeon Station', '36.3323,127.4343'),
  landmark('으능정이|Euneungjeongi', '36.3284,127.4284'),
  landmark('중앙시장|Jungang Market', '36.3293,127.4322'),
  landmark('대흥동|Daeheung-dong', '36.3255,127.4255'),
  landmark('옛 충남도청|Old Provincial Office', '36.3268,127.4204'),
  landmark('대전시청|Daejeon City Hall', '36.3504,127.3848'),
  landmark('유성온천|Yuseong Hot Springs', '36.3548,127.3445'),
  park('한밭수목원|Hanbat Arboretum', '36.365,127.383 36.365,127.393 36.3695,127.393 36.3695,127.383'),
  park('보문산|Bomunsan', '36.311,127.416 36.31,127.431 36.296,127.436 36.29,127.42 36.299,127.408', 200),
  river('대전천|Daejeoncheon', 40, '36.308,127.446 36.32,127.4365 36.3265,127.4318 36.3299,127.4291 36.336,127.4235 36.345,127.415 36.356,127.405'),
  river('유등천|Yudeungcheon', 90, '36.3,127.382 36.322,127.392 36.34,127.403 36.356,127.405 36.371,127.398'),
  river('갑천|Gapcheon', 180, '36.32,127.353 36.352,127.353 36.366,127.37 36.373,127.382 36.371,127.398 36.39,127.412 36.44,127.4'),
  street('중앙로|Jungang-ro', 30, '36.3316,127.433 36.3286,127.4257 36.327,127.4214 36.3224,127.4125'),
  street('대종로|Daejong-ro', 28, '36.316,127.4345 36.3247,127.4283 36.3286,127.4257 36.338,127.4185'),
  street('대흥로|Daeheung-ro', 24, '36.3203,127.418 36.3247,127.4283 36.3278,127.4354'),
  street('대전로|Daejeon-ro', 30, '36.319,127.441 36.3316,127.433 36.345,127.4245'),
  street('계룡로|Gyeryong-ro', 36, '36.3224,127.4125 36.34,127.391 36.352,127.369 36.3538,127.341'),
];

// prettier-ignore
const BUSAN: Feature[] = [
  landmark('부산역|Busan Station', '35.1151,129.0415'),
  landmark('자갈치시장|Jagalchi Market', '35.0967,129.0305'),
  landmark('서면|Seomyeon', '35.1578,129.0592'),
  landmark('부산시청|Busan City Hall', '35.1798,129.075'),
  landmark('광안리|Gwangalli', '35.1532,129.1187'),
  landmark('해운대|Haeundae', '35.1595,129.1604'),
  park('용두산공원|Yongdusan Park', '35.0997,129.0317 35.0997,129.0337 35.102,129.0337 35.102,129.0317'),
  park('부산시민공원|Citizens Park', '35.165,129.054 35.165,129.06 35.171,129.06 35.171,129.054'),
  river('수영강|Suyeong River', 160, '35.215,129.118 35.19,129.114 35.174,129.123 35.16,129.133'),
  river('낙동강|Nakdong River', 700, '35.28,129.003 35.22,128.995 35.18,128.966 35.13,128.957 35.09,128.945'),
  street('중앙대로|Jungang-daero', 40, '35.098,129.0357 35.1151,129.0395 35.128,129.049 35.141,129.0593 35.1578,129.0592 35.1798,129.0768 35.186,129.0815 35.205,129.079'),
  street('수영로|Suyeong-ro', 32, '35.138,129.066 35.135,129.092 35.142,129.108 35.167,129.115 35.169,129.132 35.163,129.159'),
];

const ELSEWHERE: Feature[] = [
  landmark('동성로|Dongseong-ro', '35.869,128.5955'),
  landmark('차이나타운|Chinatown', '37.4755,126.618'),
  landmark('금남로|Geumnam-ro', '35.15,126.916'),
  landmark('태화강|Taehwa River', '35.549,129.297'),
  landmark('정부세종청사|Government Complex', '36.504,127.265'),
  landmark('수원화성|Hwaseong Fortress', '37.2855,127.014'),
  landmark('전주한옥마을|Hanok Village', '35.815,127.153'),
  landmark('첨성대|Cheomseongdae', '35.8347,129.219'),
  landmark('동문시장|Dongmun Market', '33.512,126.528'),
  city('서울|Seoul', '37.566,126.978'),
  city('부산|Busan', '35.18,129.075'),
  city('대구|Daegu', '35.871,128.601'),
  city('인천|Incheon', '37.456,126.705'),
  city('광주|Gwangju', '35.16,126.852'),
  city('대전|Daejeon', '36.35,127.385'),
  city('울산|Ulsan', '35.539,129.311'),
  city('세종|Sejong', '36.48,127.289'),
  city('수원|Suwon', '37.263,127.029'),
  city('춘천|Chuncheon', '37.881,127.73'),
  city('강릉|Gangneung', '37.752,128.876'),
  city('청주|Cheongju', '36.642,127.489'),
  city('천안|Cheonan', '36.815,127.114'),
  city('전주|Jeonju', '35.824,127.148'),
  city('목포|Mokpo', '34.812,126.392'),
  city('여수|Yeosu', '34.76,127.662'),
  city('안동|Andong', '36.568,128.729'),
  city('경주|Gyeongju', '35.856,129.225'),
  city('창원|Changwon', '35.228,128.681'),
  city('제주|Jeju', '33.5,126.531'),
];

export const OTHER_CITIES: Feature[] = [...DAEJEON, ...BUSAN, ...ELSEWHERE];
