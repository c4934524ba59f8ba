// Hermes refuses a whole bundle for one import() of a computed address, and Metro leaves those in when a
// library asks it to. No code is ever loaded from an address here.
const refuseComputedImports = ({ template, types }) => ({
  visitor: {
    CallExpression(path) {
      const { callee, arguments: args } = path.node;
      if (types.isImport(callee) && !types.isLiteral(args[0]))
        path.replaceWith(
          template.expression
            .ast`Promise.reject(new Error("No code is loaded from an address"))`,
        );
    },
  },
});

module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      test: (file) => file?.includes("@zip.js") ?? false,
      plugins: [refuseComputedImports],
    },
  ],
};
