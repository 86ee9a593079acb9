// Prints each Swift or Kotlin file that does not parse. It finds syntax errors, not type errors.
const { readFileSync } = require('node:fs');
const { Language, Parser } = require('web-tree-sitter');

Parser.init().then(async () => {
  for (const path of process.argv.slice(2)) {
    const parser = new Parser();
    const language = path.endsWith('.swift') ? 'swift' : 'kotlin';
    parser.setLanguage(
      await Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`)),
    );
    if (parser.parse(readFileSync(path, 'utf8')).rootNode.hasError) console.log(path);
  }
  process.exit();
});
