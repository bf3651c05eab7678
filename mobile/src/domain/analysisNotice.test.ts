import { describeAnalysis } from './analysisNotice';

test.each([
  [['event added', 'event added', 'task added'], '2 events, 1 task added'],
  [['task added', 'task added'], '2 tasks added'],
  [['event_update updated'], '1 event updated'],
  [['event_cancel updated'], '1 event cancelled'],
  [['event added', 'task suggested'], '1 event added · 1 to confirm'],
  [['event duplicate', 'task rejected'], null],
])('%j is described as %j', (descriptions, expected) => {
  const items = descriptions.map((description) => {
    const [kind, outcome] = description.split(' ');
    return { kind, outcome };
  });

  expect(describeAnalysis(items)).toBe(expected);
});
