// Your JavaScript goes here.
