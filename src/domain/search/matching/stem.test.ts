import { foldText } from '../../text/foldText';
import { stem } from './stem';

const collectStems = (words: string) =>
  new Set(foldText(words).split(' ').map(stem));

describe('stem', () => {
  it.each([
    'bicykel bicykla bicykle bicyklov bicyklom bicykloch',
    'horský horského horskému horskej horských horskými horskou',
    'stôl stola stoly stolov',
    'dom domu domy domom',
    'byt bytu byte bytov',
    'pes psa psy psov psovi psom',
    'hra hry hier hrami',
    'lyže lyží lyžiach lyžami',
    'okno okná okien',
    'hodinky hodiniek hodinkám',
    'kočík kočíka kočíky',
    'posteľ postele postelí posteľou',
    'koberec koberca koberce',
    'pozemok pozemku pozemky',
    'koleso kolesá kolies',
    'slúchadlá slúchadiel',
    'mačiatko mačiatka mačiatok',
    'dvere dverí dvermi',
    'akvárium akvária akváriu akváriom',
    'fabia fabie fabiu fabii',
    'kurča kurčatá',
    'film filmy filmov',
    'systém systému systémom',
    'program programu programy',
    'lacný lacnejší najlacnejšia',
    'chair chairs',
  ])('joins the forms "%s"', forms => {
    expect([...collectStems(forms)]).toHaveLength(1);
  });

  it.each([
    'stôl stolík stolička',
    'pes ps pás',
    'audi audio',
    'rádio riad',
    'sieť set',
    'mobil mobilný',
    'lyže lyžiarky lyžica',
    'kábel kabelka kabát',
    'koleso kolíska',
    'byt bytový',
    'hodinky hodiny',
    'mačka mačiatko',
    'stan stena',
    'redmi red',
    'vans vaňa',
  ])('keeps "%s" apart', words => {
    expect(collectStems(words).size).toBe(words.split(' ').length);
  });

  it.each(['', 'tv', '128', '1.6'])('leaves "%s" unchanged', word => {
    expect(stem(word)).toBe(word);
  });
});
