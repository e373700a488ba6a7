import * as v from 'valibot';

// A verdict quotes the learner's page, so it is as untrusted as that page.
const remark = v.pipe(
  v.string(),
  v.transform(text => text.slice(0, 300)),
);

const checkResultSchema = v.object({
  passed: v.boolean(),
  /** For a failure, what was found instead. It may be empty. */
  found: remark,
});

export const verdictSchema = v.union([
  /** One result for each check, in order. */
  v.object({results: v.array(checkResultSchema)}),
  /** A script error or an endless loop, which fails the whole challenge. */
  v.object({failure: remark, line: v.optional(v.number())}),
]);

export type CheckResult = v.InferOutput<typeof checkResultSchema>;
export type Verdict = v.InferOutput<typeof verdictSchema>;
