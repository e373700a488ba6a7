import type {AnyNode} from 'acorn';
import type {Nested} from '../../../src/domain/languages/scriptNodes';
import type {Wraps} from './Wraps';

type Loop = Extract<
  AnyNode,
  {type: `${'While' | 'DoWhile' | 'For' | 'ForIn' | 'ForOf'}Statement`}
>;

const BEFORE_BARE_TEST = /^(?:for\s*\()?[\s)]*;\s*$/;

/** `continue name` needs the label to stay right before its loop. */
const withLabels = ({node, outer}: Nested): AnyNode =>
  outer?.node.type === 'LabeledStatement' ? withLabels(outer) : node;

const mayKeepVariables = (node: AnyNode) =>
  'params' in node ||
  node.type === 'ClassBody' ||
  (node.type === 'Identifier' && node.name === 'eval');

/**
 * Makes a script's loops count down to a look at the clock. Each keeps its count
 * in a variable of its own, which the engine can hold in a register.
 */
export class LoopGuards {
  private lastKeeper?: AnyNode;

  constructor(
    private readonly code: string,
    private readonly wraps: Wraps,
    /** Evaluated text gives its last statement's value, which stretches would lose. */
    private readonly givesValue: boolean,
  ) {}

  /** For every node, inner ones first. */
  notice(node: AnyNode) {
    if (mayKeepVariables(node)) {
      this.lastKeeper = node;
    }
  }

  guard(loop: Loop, nested: Nested, site: string) {
    const whole = withLabels(nested);
    const ask = `__tw.loop(${site})`;
    if (this.givesValue || !this.runInStretches(loop, whole, ask)) {
      this.wraps.add(loop.body, `{if(--__twLeft<0)__twLeft=${ask}|0;`, '}');
      this.wraps.add(whole, '{let __twLeft=--__twFuel|0;', '}');
    }
  }

  /**
   * A call in a loop, however rare, has the engine read every array's length and
   * shape again in each round. So the loop ends when its count does, and one
   * around it makes the call and starts it again.
   */
  private runInStretches(loop: Loop, whole: AnyNode, ask: string): boolean {
    const start = '{let __twLeft=--__twFuel>0?__twFuel|0:1,__twMore=true;';
    const again = `__twMore;__twMore=__twLeft===0&&(__twLeft=${ask}+2|0,true))`;
    const count = '(__twLeft=__twLeft-1|0)!==0&&(';
    if (loop.type === 'WhileStatement') {
      this.wraps.add(loop.test, count, ')');
      this.wraps.add(whole, `${start}for(;${again}`, '}');
      return true;
    }
    if (loop.type !== 'ForStatement' || !loop.test || loop !== whole) {
      return false;
    }
    // The outer loop gets the variables, so a round no longer has its own copy.
    const keeper = this.lastKeeper?.start ?? -1;
    const gap = this.code.slice(loop.init?.end ?? loop.start, loop.test.start);
    if (
      (keeper > loop.start && keeper < loop.end) ||
      !BEFORE_BARE_TEST.test(gap)
    ) {
      return false;
    }
    this.wraps.add(loop.test, `${again}for(;${count}`, ')');
    this.wraps.add(loop, start, '}');
    return true;
  }
}
