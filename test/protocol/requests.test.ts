import {replyTo, Requests} from '../../src/protocol/requests';

function question(requests) {
  let id;
  const answer = requests.ask(given => (id = given));
  return {id, answer};
}

test('each reply reaches its own question, in any order', async () => {
  const requests = new Requests();
  const [first, second] = [question(requests), question(requests)];
  requests.settle(await replyTo(second, () => 'text'));
  requests.settle(
    await replyTo(first, () => Promise.reject(new Error('It is gone.'))),
  );
  await expect(first.answer).rejects.toThrow('It is gone.');
  expect(await second.answer).toBe('text');
});

test('a restarted page takes no reply that was meant for the one before', async () => {
  const earlier = question(new Requests());
  const restarted = new Requests();
  const {answer} = question(restarted);
  restarted.settle(await replyTo(earlier, () => 'stale'));
  restarted.abandon('Closed.');
  await expect(answer).rejects.toThrow('Closed.');
});
