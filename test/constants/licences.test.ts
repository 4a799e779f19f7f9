import licences from '@/constants/licences.json';
import { dependencies } from '@/package.json';

it('lists every production dependency; `npm run generate:licences` updates the list', () => {
  const names = licences.map(({ name }) => name).filter((name) => !name.endsWith('/noto-sans'));

  expect(names).toEqual(Object.keys(dependencies).sort());
});
