<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport"
    content="width=device-width,
      initial-scale=1">
  <title>My page</title>
  <link rel="stylesheet"
    href="style.css">
</head>
<body>
  <p>Your page starts here.</p>
  
  <script src="script.js"></script>
</body>
</html>
