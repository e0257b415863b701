import { describePlan } from './describe-plan';

const YEARLY_PLAN = {
  premium: true,
  productId: 'premium_yearly',
  expiresAt: Date.parse('2027-03-01T10:00'),
  lastCheckedAt: 0,
};

test.each([
  ['never subscribed', null, '2027-02-01', 'Free plan', 'See what Premium adds'],
  ['active', YEARLY_PLAN, '2027-02-01', 'Premium · Yearly', 'Valid until 1 March 2027'],
  [
    'in the grace period',
    YEARLY_PLAN,
    '2027-03-02',
    'Premium · Yearly',
    'Go online by 4 March 2027 to keep it',
  ],
  [
    'confirmed by the store after its expiry',
    { ...YEARLY_PLAN, lastCheckedAt: Date.parse('2027-03-10') },
    '2027-03-10',
    'Premium · Yearly',
    'Active',
  ],
  ['lapsed', YEARLY_PLAN, '2027-03-05', 'Free plan', 'Premium ended on 1 March 2027'],
  ['refunded', { ...YEARLY_PLAN, premium: false }, '2027-02-01', 'Free plan', 'Premium has ended'],
])('describes a plan that is %s', (_, entitlement, date, title, detail) => {
  expect(describePlan(entitlement, Date.parse(date))).toEqual({ title, detail });
});
