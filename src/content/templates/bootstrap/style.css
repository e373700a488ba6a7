/* This file loads after Bootstrap,
   so it can change Bootstrap's look. */

.card {
  border-radius: 1rem;
}

/* script.js adds this class */
.card.picked {
  outline: 2px solid var(--bs-primary);
  background-color:
    var(--bs-primary-bg-subtle);
}
