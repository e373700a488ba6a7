import {checkJson} from '../checks/json';
import {isJson, NOTHING_SOUND, standInFor} from '../checks/jsonFault';
import type {Problem} from '../checks/report';
import type {Slices} from '../slices';
import {eachJsonToken} from './jsonTokens';

/**
 * The same as `checkJson`, whose search cannot pause. So JSON.parse first clears
 * the text piece by piece, and the search starts at the piece that it refuses.
 */
export async function findJsonProblem(
  text: string,
  slices: Slices,
  pieceLength = 16_384,
): Promise<Problem | undefined> {
  const open: number[] = [];
  let sound = NOTHING_SOUND;
  let refused = false;

  function clearUpTo(comma: number) {
    const closers = open.map(at => (text[at] === '[' ? ']' : '}')).reverse();
    const ending = (closers[0] === '}' ? ',"":0' : ',0') + closers.join('');
    refused = !isJson(
      standInFor(text, sound) + text.slice(sound.end, comma) + ending,
    );
    sound = refused ? sound : {end: comma, open: [...open]};
  }

  await eachJsonToken(text, slices, at => {
    const token = text[at];
    if (token === '[' || token === '{') {
      open.push(at);
    } else if (token === ']' || token === '}') {
      open.pop();
    } else if (token === ',' && !refused && at - sound.end >= pieceLength) {
      clearUpTo(at);
    }
  });
  return checkJson(text, sound)[0];
}
