const form =
  document.querySelector('#signup');
const email =
  document.querySelector('#email');
const note =
  document.querySelector('#note');

function signUp(event) {
  // Stay on this page. A live site
  // would send the address to a server.
  event.preventDefault();

  note.textContent =
    `Thanks! Welcome, ${email.value}.`;
  form.reset();
}

form.addEventListener('submit', signUp);
