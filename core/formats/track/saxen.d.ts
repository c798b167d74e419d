// The package ships no types. These cover the part of its README that the GPX reader uses.
declare module "saxen" {
  type Decode = (text: string) => string;
  type Hooks = {
    openTag(name: string, attributes: () => Record<string, string>): void;
    closeTag(name: string, decodeEntities: Decode): void;
    text(text: string, decodeEntities: Decode): void;
    cdata(text: string): void;
    error(error: Error): void;
  };
  export class Parser {
    on<Name extends keyof Hooks>(name: Name, hook: Hooks[Name]): this;
    write(chunk: string): this;
    end(): Error | null;
  }
}
