// An ESLint rule: text for people goes through `t`, and only once its reader's language is known.
const LOOKS_LIKE_TEXT =
  /^\P{L}*\p{Lu}[\p{Ll}’-]+[^\p{L}\d_/]*$|(?<![\p{L}\d_./-])[\p{L}’]{2,}[,:.]? | [\p{L}’]{2,}(?![\p{L}\d_=/(-])/u;
const UNTRANSLATED_NAMES = /Letcord|Bearer/g;

const TRANSLATES = /^(t|tError)$/;
const TAKES_NO_TEXT =
  /Error$|^(RegExp|require|reportCrash|laterScreen|lockByName|Unavailable|Undeliverable)$|\b(log|console)\b|\.(navigate|replace|push|popTo|raw|query|header|type|for|prepare)$/;
const HOLDS_NO_TEXT =
  /^(summary|because|screen|initialRouteName|className|content|d|transform|preserveAspectRatio|fontFamily|rel)$|CSS$/;
const HOLDS_TEXT = /^(label|title|text|detail|hint|placeholder|aria-label|accessibilityLabel)$/;
const PASSES_ON = /^(Conditional|Logical|TSAs)Expression$|^JSXExpressionContainer$/;

/** The node that takes the value, past any choice between values. */
const takerOf = (node) => (PASSES_ON.test(node.parent.type) ? takerOf(node.parent) : node.parent);
const nameOf = (taker) => (taker.key ?? taker.id ?? taker.name)?.name ?? '';

module.exports = {
  meta: {
    messages: {
      bare: 'Pass text for people to t(), as a whole sentence with named values.',
      early: 'This runs before a language is chosen. Use a function, or translatedTable().',
    },
  },
  create(context) {
    const source = context.sourceCode;

    function check(node, text) {
      const taker = takerOf(node);
      const callee = taker.callee ? source.getText(taker.callee) : '';
      const isCode =
        /^(TS|Import|Export|SwitchCase|TaggedTemplate|ExpressionStatement)/.test(taker.type) ||
        /^[!=]==$/.test(taker.operator) ||
        taker.key === node ||
        (nameOf(taker) === 'name' && taker.parent.name?.property?.name === 'Screen');
      if (isCode || TRANSLATES.test(callee) || HOLDS_NO_TEXT.test(nameOf(taker))) return;
      const isScreenName = /^\w+$/.test(text) || !/\.(replace|push)$/.test(callee);
      if (TAKES_NO_TEXT.test(callee) && isScreenName) return;
      const isShown =
        taker.type.startsWith('JSX') && (!taker.name || HOLDS_TEXT.test(nameOf(taker)));
      const pattern = isShown ? /\p{L}{2}/u : LOOKS_LIKE_TEXT;
      if (pattern.test(text.replace(UNTRANSLATED_NAMES, '')))
        context.report({ node, messageId: 'bare' });
    }

    return {
      Literal: (node) => typeof node.value === 'string' && check(node, node.value),
      JSXText: (node) => check(node, node.value),
      TemplateLiteral: (node) => check(node, node.quasis.map(({ value }) => value.raw).join('0')),
      'CallExpression[callee.name="t"]'(node) {
        const isDeferred = source.getAncestors(node).some(({ type }) => type.includes('Function'));
        if (!isDeferred) context.report({ node, messageId: 'early' });
      },
    };
  },
};
