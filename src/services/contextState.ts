import type {ServiceContext} from './serviceContext';

/** Returns a getter for in-memory state, such as a lock, of which each context has its own. */
export function defineContextState<State extends object>(
  createState: () => State,
): (context: ServiceContext) => State {
  const statesByContext = new WeakMap<ServiceContext, State>();
  return context => {
    const state = statesByContext.get(context) ?? createState();
    statesByContext.set(context, state);
    return state;
  };
}
