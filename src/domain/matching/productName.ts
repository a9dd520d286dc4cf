import { familyOf } from './rowNames';

const TEMPERATURE = /(?:아이스|핫)\s?\((?:ICED?|HOT)\)/;
const SIZE_IN_BRACKETS =
  /\((?:[a-z ]{1,12}(?:\([^()]*\))?|\d[^()]{0,6}|[대중소홀컵콘봉]|조각|미니|싱글|더블)\)/;
const SIZE_WORD = /빽사이즈|\d호[a-z]?(?= |$)/;
const VARIANT = new RegExp(
  [TEMPERATURE, SIZE_IN_BRACKETS, SIZE_WORD].map(({ source }) => source).join('|'),
  'gi',
);
const PIZZA = '피자';

export interface ProductName {
  product: string;
  /** Crust, temperature and size, as far as the row gives them. */
  variant: string[];
}

function labelOf(mark: string): string {
  if (mark.startsWith('(')) return mark.slice(1, -1);
  if (!mark.endsWith(')')) return mark;
  return mark.startsWith('핫') ? 'Hot' : 'Iced';
}

/** 커피_카페 라떼 아이스(ICED) (L) is the product 카페 라떼, iced and large. */
export function readProductName(foodName: string): ProductName {
  const variant: string[] = [];
  const product = foodName
    .slice(foodName.lastIndexOf('_') + 1)
    .replace(VARIANT, (mark) => {
      variant.push(labelOf(mark));
      return '';
    })
    .trim();

  // What follows the word is the crust: 포테이토 피자 씬.
  const pizzaAt = familyOf(foodName) === PIZZA ? product.lastIndexOf(PIZZA) : -1;
  const crustAt = pizzaAt + PIZZA.length;
  if (pizzaAt <= 0 || product[crustAt] !== ' ') return { product: product || foodName, variant };
  return {
    product: product.slice(0, crustAt),
    variant: [product.slice(crustAt).trim(), ...variant],
  };
}
