import asyncio


async def wait_for_gateway_calls(context):
    await asyncio.gather(*context.push_dispatcher.tasks, return_exceptions=True)


async def list_push_recipient_ids(context, kind):
    await wait_for_gateway_calls(context)
    sent_pushes = context.push_dispatcher.gateway.sent_pushes
    return [str(user_id) for user_id, payload in sent_pushes if payload.kind == kind]
