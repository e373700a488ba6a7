const button =
  document.querySelector('#pick');
const answer =
  document.querySelector('#answer');
const cards =
  document.querySelectorAll('.card');
let taps = 0;

// Each tap picks the next card.
button.addEventListener('click', () => {
  for (const card of cards) {
    card.classList.remove('picked');
  }

  const next =
    cards[taps % cards.length];
  next.classList.add('picked');
  taps += 1;

  const idea = next.querySelector('h2');
  answer.textContent = idea.textContent;
});
