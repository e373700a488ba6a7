<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport"
    content="width=device-width,
      initial-scale=1">
  <title>Sill: grow herbs</title>
  <link rel="stylesheet"
    href="style.css">
</head>
<body>
  <header class="bar wrap">
    <a class="logo" href="#top">Sill</a>
    <nav>
      <a href="#features">Features</a>
      <a href="#join">Join</a>
    </nav>
  </header>

  <main class="wrap">
    <!-- Hero: what people see first -->
    <section class="hero">
      <div>
        <h1>
          A garden on your
          <em>windowsill</em>
        </h1>
        <p class="intro">
          Grow basil, mint and chives in
          six weeks, with one pot and
          five minutes a day.
        </p>
        <a class="button" href="#join">
          Start growing
        </a>
      </div>

      <!-- Drawn in style.css -->
      <div class="window" role="img"
        aria-label="A plant in the sun">
        <div class="sun"></div>
        <div class="stem"></div>
        <div class="leaf left"></div>
        <div class="leaf right"></div>
        <div class="pot"></div>
      </div>
    </section>

    <!-- Features: copy a card to add
      one more -->
    <section id="features">
      <h2>From seed to supper</h2>
      <div class="cards">
        <article class="card">
          <p class="badge">Week 1</p>
          <h3>Start with one pot</h3>
          <p>
            Any tin or tub will do. We
            show you how deep to sow.
          </p>
        </article>

        <article class="card">
          <p class="badge">Week 3</p>
          <h3>Water with care</h3>
          <p>
            Learn what a leaf tells you
            before it starts to droop.
          </p>
        </article>

        <article class="card">
          <p class="badge">Week 6</p>
          <h3>Pick and cook</h3>
          <p>
            Snip in the right place and
            two new shoots grow back.
          </p>
        </article>
      </div>
    </section>

    <!-- Sign-up: see script.js -->
    <section id="join" class="join">
      <div>
        <h2>Grow along with us</h2>
        <p>One short email a week.</p>
      </div>
      <form id="signup">
        <label for="email">
          Email address
        </label>
        <input id="email" name="email"
          type="email" required
          autocomplete="email">
        <button class="button"
          type="submit">Sign up</button>
        <p id="note" role="status"></p>
      </form>
    </section>
  </main>

  <footer class="bar wrap">
    <p>Sill. Small gardens.</p>
    <a href="#top">Back to top</a>
  </footer>

  <script src="script.js"></script>
</body>
</html>
