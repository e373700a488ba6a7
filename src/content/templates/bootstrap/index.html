<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport"
    content="width=device-width,
      initial-scale=1">
  <title>Day Off</title>
  <link rel="stylesheet"
    href="bootstrap/bootstrap.min.css">
  <link rel="stylesheet"
    href="style.css">
</head>
<body>
  <!-- Folds up on small screens -->
  <nav class="navbar navbar-expand-md
    bg-dark" data-bs-theme="dark">
    <div class="container">
      <a class="navbar-brand fw-bold"
        href="#top">Day Off</a>
      <button class="navbar-toggler"
        type="button"
        data-bs-toggle="collapse"
        data-bs-target="#menu"
        aria-controls="menu"
        aria-expanded="false"
        aria-label="Menu">
        <span
          class="navbar-toggler-icon">
        </span>
      </button>
      <div id="menu" class="collapse
        navbar-collapse">
        <div class="navbar-nav ms-auto">
          <a class="nav-link"
            href="#ideas">Ideas</a>
          <a class="nav-link"
            href="#about">About</a>
        </div>
      </div>
    </div>
  </nav>

  <main class="container">
    <div class="py-5 text-center">
      <h1 class="display-5 fw-bold">
        Nothing planned?
      </h1>
      <p id="answer" class="lead"
        role="status">
        Let this page choose for you.
      </p>
      <button id="pick" type="button"
        class="btn btn-primary btn-lg">
        Pick an idea
      </button>
    </div>

    <!-- One column on a phone,
      three on a wider screen -->
    <div id="ideas" class="row g-3">
      <div class="col-md-4">
        <div class="card h-100">
          <div class="card-body">
            <h2 class="card-title h5">
              Climb a hill
            </h2>
            <p class="card-text">
              Pack a snack and find the
              best view near your home.
            </p>
          </div>
        </div>
      </div>

      <div class="col-md-4">
        <div class="card h-100">
          <div class="card-body">
            <h2 class="card-title h5">
              Bake some bread
            </h2>
            <p class="card-text">
              All it takes is flour,
              water, yeast and salt.
            </p>
          </div>
        </div>
      </div>

      <div class="col-md-4">
        <div class="card h-100">
          <div class="card-body">
            <h2 class="card-title h5">
              Draw your street
            </h2>
            <p class="card-text">
              Sit by a window and sketch
              whatever goes past.
            </p>
          </div>
        </div>
      </div>
    </div>
  </main>

  <footer id="about" class="py-5
    text-center text-body-secondary">
    Small ideas for a free day.
  </footer>

  <script
    src="bootstrap/bootstrap.bundle.min.js"
  ></script>
  <script src="script.js"></script>
</body>
</html>
