const { readFileSync } = require('node:fs')
const typescript = require('typescript')

/**
 * The page with its script inside it. Metro cannot bundle a script as text, so `app.config.ts`
 * builds the page and hands it to the app.
 */
exports.buildPlayerPage = function buildPlayerPage() {
  const html = readFileSync(require.resolve('./index.html'), 'utf8')
  const source = readFileSync(require.resolve('./player.ts'), 'utf8')
  const script = typescript.transpile(source, { target: 'es2017', module: 'es2015' })
  return html.replace(
    '<script src="player.ts"></script>',
    () => `<script type="module">${script}</script>`
  )
}
