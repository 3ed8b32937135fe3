import notices from '@/assets/licenses/notices.json';
import { dependencies } from '@/package.json';

it('lists every dependency; "npm run generate:licenses" adds a missing one', () => {
    const listedNames = notices.flatMap(({ names }) => names);

    expect(
        Object.keys(dependencies).filter((name) => !listedNames.includes(name))
    ).toEqual(['@daymedal/domain']);
});
