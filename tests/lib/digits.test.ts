import { toAsciiDigits } from '@/lib/locale/digits';

test.each(['arab', 'arabext', 'deva', 'beng', 'thai', 'mymr', 'fullwide', 'adlm', 'mathbold', 'mathmono'])(
  'the digits of the %s numbering system become ASCII',
  (numberingSystem) => {
    const typed = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });
    expect(typed).not.toBe('9876543210');
    expect(toAsciiDigits(typed)).toBe('9876543210');
  },
);

test('Arabic and full-width decimal marks become ASCII, and other text is unchanged', () => {
  expect(['١٢٫٥', '１２．５', '１２，５'].map(toAsciiDigits)).toEqual(['12.5', '12.5', '12,5']);
  expect(toAsciiDigits('½ crêpe² 12,5 🍕')).toBe('½ crêpe² 12,5 🍕');
});
