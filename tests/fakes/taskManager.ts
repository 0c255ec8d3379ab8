type Executor = (body: {data: unknown; error: unknown}) => Promise<void>;

export const tasks = new Map<string, Executor>();

export const defineTask = (name: string, run: Executor) => tasks.set(name, run);
