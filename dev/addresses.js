console.log(`
  Mitron in a browser     http://localhost:4311  (the first load takes a minute)
  Mitron on a phone       open your development build; Expo is on port 8081
  The catalogue server    http://localhost:4310/catalogue/version
`);
