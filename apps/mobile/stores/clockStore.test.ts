import { getServerTime, updateClockOffset } from '@/stores/clockStore';

const PHONE_TIME = '2027-01-10T12:00:00.000Z';

it.each([
    [
        'a day behind',
        'Sat, 09 Jan 2027 12:00:00 GMT',
        0,
        '2027-01-09T12:00:00.000Z',
    ],
    [
        'an hour ahead',
        'Sun, 10 Jan 2027 13:00:00 GMT',
        0,
        '2027-01-10T13:00:00.000Z',
    ],
    ['30 seconds ahead', 'Sun, 10 Jan 2027 12:00:30 GMT', 0, PHONE_TIME],
    ['read after a suspension', 'Sun, 10 Jan 2027 09:00:00 GMT', 3, PHONE_TIME],
    ['unreadable', 'undefined', 0, PHONE_TIME],
])(
    'gives the time after a Date header that is %s',
    (_name, dateHeader, roundTripHours, expectedTime) => {
        jest.setSystemTime(new Date(PHONE_TIME));

        updateClockOffset(dateHeader, Date.now() - roundTripHours * 3_600_000);

        expect(getServerTime().toISOString()).toBe(expectedTime);
    }
);
