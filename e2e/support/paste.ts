export const TABLE = `<table>
  <thead><tr><th>a1</th> <th class="wide">b1</th></tr></thead>
  <tbody><tr><td>12</td><td>34</td></tr></tbody>
</table>`

export function pasteHtml(field, html) {
  return field.evaluate((element, pasted) => {
    const clipboardData = new DataTransfer()
    clipboardData.setData('text/html', pasted)
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }))
  }, html)
}
