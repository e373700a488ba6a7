const button =
  document.querySelector('#pick');
const answer =
  document.querySelector('#answer');

button.addEventListener('click', () => {
  // Never pick the same card twice
  // in a row.
  const last =
    document.querySelector('.picked');
  const all = document.querySelectorAll(
    '.card:not(.picked)'
  );
  const index = Math.floor(
    Math.random() * all.length
  );
  const card = all[index] || last;

  if (last) {
    last.classList.remove('picked');
  }
  card.classList.add('picked');

  const idea = card.querySelector('h2');
  answer.textContent = idea.textContent;
});
