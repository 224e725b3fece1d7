CREATE SCHEMA drizzle;

CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);

CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;

CREATE TABLE public.assistant_answers (
    owner_id uuid NOT NULL,
    request_id uuid NOT NULL,
    answer text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.captures (
    upload_id uuid DEFAULT gen_random_uuid() NOT NULL,
    backup_upload_id uuid,
    owner_id uuid NOT NULL,
    capture_id uuid NOT NULL,
    project_id uuid NOT NULL,
    size_bytes bigint NOT NULL,
    sha256 text NOT NULL,
    type text NOT NULL,
    mime_type text NOT NULL,
    captured_at text NOT NULL,
    captured_instant timestamp with time zone NOT NULL,
    day date NOT NULL,
    lat double precision,
    lon double precision,
    accuracy_m double precision,
    device_model text,
    os_version text,
    source text NOT NULL,
    duration_ms bigint,
    interrupted boolean NOT NULL,
    interrupt_reason text,
    delivery text DEFAULT 'none'::text NOT NULL,
    last_error text,
    relay_key uuid,
    staged_at timestamp with time zone,
    expires_at timestamp with time zone,
    delivered_at timestamp with time zone,
    backup text DEFAULT 'none'::text NOT NULL,
    last_change bigint DEFAULT 0 NOT NULL,
    staged_change bigint DEFAULT 0 NOT NULL,
    content_id uuid DEFAULT gen_random_uuid() NOT NULL,
    content_revision integer DEFAULT 0 NOT NULL,
    missing int8multirange NOT NULL,
    touched_at timestamp with time zone NOT NULL,
    keep_until timestamp with time zone,
    audit_due_at timestamp with time zone
);

CREATE TABLE public.former_accounts (
    digest text NOT NULL
);

CREATE TABLE public.installation (
    singleton boolean DEFAULT true NOT NULL,
    store_root uuid DEFAULT gen_random_uuid() NOT NULL
);

CREATE TABLE public.projects (
    id uuid NOT NULL,
    owner_id uuid NOT NULL,
    name text NOT NULL,
    desktop_online_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    removed_at timestamp with time zone
);

CREATE TABLE public.purchases (
    store text NOT NULL,
    purchase_id text NOT NULL,
    owner_id uuid NOT NULL
);

CREATE TABLE public.rate_limits (
    key text NOT NULL,
    used integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.segments (
    content_id uuid NOT NULL,
    start_byte bigint NOT NULL,
    end_byte bigint NOT NULL,
    blob_name text NOT NULL,
    blob_start_byte bigint NOT NULL
);

CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    owner_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    code_hash text NOT NULL,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.thumbnails (
    upload_id uuid NOT NULL,
    jpeg bytea NOT NULL
);

CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    subscription_expires_at timestamp with time zone,
    credits_month integer DEFAULT 0 NOT NULL,
    credits_month_ends_at timestamp with time zone,
    credits_week_used integer DEFAULT 0 NOT NULL,
    credits_week_ends_at timestamp with time zone,
    storage_used_bytes bigint DEFAULT 0 NOT NULL,
    undelivered_bytes bigint DEFAULT 0 NOT NULL,
    assistant_consent boolean DEFAULT false NOT NULL,
    calendar_feed_id uuid,
    last_change bigint DEFAULT 0 NOT NULL
);

CREATE TABLE public.watched_purchases (
    store text NOT NULL,
    purchase_id text NOT NULL,
    owner_id uuid NOT NULL,
    receipt text NOT NULL,
    paid_until timestamp with time zone NOT NULL,
    due_at timestamp with time zone NOT NULL
);

ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);

INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (1, 'c33c6c8bb756c25957a28547edb626eb7a22a8e6cd990fd5d2ceba1da8f0e67d', 1799369505940);
INSERT INTO drizzle.__drizzle_migrations (id, hash, created_at) VALUES (2, 'a655fcfbd20c36627c9c25271decfee72803d535953dfbd95e8a6e3bb65d721e', 1799371500541);

INSERT INTO public.assistant_answers (owner_id, request_id, answer, expires_at) VALUES ('5954b04d-c6c0-4090-9ce0-8882a5cd58d4', '12ea083f-c708-4ece-82a9-7b0c2e49c3fd', 'You have used 0 bytes of 3 GB of cloud storage, which leaves 3 GB.', '2027-03-21 08:35:00.657+00');

INSERT INTO public.captures (upload_id, backup_upload_id, owner_id, capture_id, project_id, size_bytes, sha256, type, mime_type, captured_at, captured_instant, day, lat, lon, accuracy_m, device_model, os_version, source, duration_ms, interrupted, interrupt_reason, delivery, last_error, relay_key, staged_at, expires_at, delivered_at, backup, last_change, staged_change, content_id, content_revision, missing, touched_at, keep_until, audit_due_at) VALUES ('677bd9ff-7ba8-4169-bf84-b197291a992b', NULL, '5954b04d-c6c0-4090-9ce0-8882a5cd58d4', 'b18b614b-7215-47bf-aaf4-ea41c2ab5e7b', '268cb32c-667f-4187-8b9e-e118b04572da', 1535, '5bb13699cf5cc4ff46ebabf1b94279256853afaf3e4424ce4a98c98f8e5d9087', 'photo', 'image/jpeg', '2027-03-14T09:35:01.402+01:00', '2027-03-14 08:35:01.402+00', '2027-03-14', NULL, NULL, NULL, NULL, NULL, 'phone', NULL, false, NULL, 'delivered', NULL, 'f1082fdf-6121-4c3e-8c26-aea30432e3bb', '2027-03-14 08:35:01.769+00', '2027-04-13 08:35:01.769+00', '2027-03-14 08:35:01.989+00', 'none', 3, 2, '94481897-760f-477e-b756-a153cc765b96', 0, '{[0,1535)}', '2027-03-14 08:35:01.686+00', NULL, NULL);
INSERT INTO public.captures (upload_id, backup_upload_id, owner_id, capture_id, project_id, size_bytes, sha256, type, mime_type, captured_at, captured_instant, day, lat, lon, accuracy_m, device_model, os_version, source, duration_ms, interrupted, interrupt_reason, delivery, last_error, relay_key, staged_at, expires_at, delivered_at, backup, last_change, staged_change, content_id, content_revision, missing, touched_at, keep_until, audit_due_at) VALUES ('959e15ba-c8dc-46a3-b7e5-65a27418bf90', '88be28c1-eb7c-404d-b53a-d67a4588b5ed', '5954b04d-c6c0-4090-9ce0-8882a5cd58d4', '93792706-0fc1-4bed-991d-cca0fbda4417', '268cb32c-667f-4187-8b9e-e118b04572da', 1535, '8d58cfc0160e97445a96c62e1f72b6c346619ea75a70b1644180b197fb274f68', 'photo', 'image/jpeg', '2027-03-14T09:35:02.328+01:00', '2027-03-14 08:35:02.328+00', '2027-03-14', 53.5436, 9.9661, 4, 'Headless phone', 'Node 20.20.2', 'phone', NULL, false, NULL, 'delivered', NULL, 'ed546916-9e68-462f-8dbd-4bab6ccd1b11', '2027-03-14 08:35:02.505+00', '2027-04-13 08:35:02.505+00', '2027-03-14 08:35:02.71+00', 'stored', 7, 6, 'e3b66c26-cfcb-472c-abd5-035810d7b115', 0, '{}', '2027-03-14 08:35:02.461+00', NULL, '2027-03-14 08:35:02.71+00');
INSERT INTO public.captures (upload_id, backup_upload_id, owner_id, capture_id, project_id, size_bytes, sha256, type, mime_type, captured_at, captured_instant, day, lat, lon, accuracy_m, device_model, os_version, source, duration_ms, interrupted, interrupt_reason, delivery, last_error, relay_key, staged_at, expires_at, delivered_at, backup, last_change, staged_change, content_id, content_revision, missing, touched_at, keep_until, audit_due_at) VALUES ('e5342e33-5749-43ae-a36d-d9f0e5d8f690', NULL, '5954b04d-c6c0-4090-9ce0-8882a5cd58d4', 'ce410617-ebc2-4865-b594-d4665c1f067f', '268cb32c-667f-4187-8b9e-e118b04572da', 1535, 'b133f899bbc0ab952ca2bae520b8a9fa3919eacf482acd566a12bfe2a372d075', 'photo', 'image/jpeg', '2027-03-14T09:35:02.893+01:00', '2027-03-14 08:35:02.893+00', '2027-03-14', 53.5436, 9.9661, 4, 'Headless phone', 'Node 20.20.2', 'phone', NULL, false, NULL, 'staged', NULL, '1fbea226-5176-45e0-a368-9af5c1a2aa2a', '2027-03-14 08:35:03.056+00', '2027-04-13 08:35:03.056+00', NULL, 'none', 9, 9, '234342b4-f71d-4bb7-94e9-e8ee1546eb43', 0, '{}', '2027-03-14 08:35:03.029+00', NULL, '2027-03-14 08:35:03.056+00');
INSERT INTO public.captures (upload_id, backup_upload_id, owner_id, capture_id, project_id, size_bytes, sha256, type, mime_type, captured_at, captured_instant, day, lat, lon, accuracy_m, device_model, os_version, source, duration_ms, interrupted, interrupt_reason, delivery, last_error, relay_key, staged_at, expires_at, delivered_at, backup, last_change, staged_change, content_id, content_revision, missing, touched_at, keep_until, audit_due_at) VALUES ('636ecf38-cc09-44b7-842c-a057bc857eed', NULL, '5954b04d-c6c0-4090-9ce0-8882a5cd58d4', 'd7ea85ae-74a5-473e-bf0b-ebcce3e85092', '268cb32c-667f-4187-8b9e-e118b04572da', 65836, '7433ea231e8f7fd19ffa72fb7fff9817e16e48d63b7201ad4f2a4ae2328256df', 'photo', 'image/jpeg', '2027-03-14T09:35:03.073+01:00', '2027-03-14 08:35:03.073+00', '2027-03-14', 53.5436, 9.9661, 4, 'Headless phone', 'Node 20.20.2', 'phone', NULL, false, NULL, 'uploading', NULL, NULL, NULL, NULL, NULL, 'none', 10, 0, 'c58ef2b9-ca54-45f7-b91b-7776b9c2b8b5', 0, '{[0,65536)}', '2027-03-14 08:35:03.502+00', NULL, NULL);

INSERT INTO public.installation (singleton, store_root) VALUES (true, 'a62c9103-db35-4726-903f-0db92d4152aa');

INSERT INTO public.projects (id, owner_id, name, desktop_online_at, updated_at, removed_at) VALUES ('268cb32c-667f-4187-8b9e-e118b04572da', '5954b04d-c6c0-4090-9ce0-8882a5cd58d4', 'Café Süd', '2027-03-14 08:35:02.637+00', '2027-03-14 08:35:00.566+00', NULL);

INSERT INTO public.purchases (store, purchase_id, owner_id) VALUES ('apple', 'purchase-5954b04d-c6c0-4090-9ce0-8882a5cd58d4', '5954b04d-c6c0-4090-9ce0-8882a5cd58d4');

INSERT INTO public.rate_limits (key, used, expires_at) VALUES ('477512f309d0536905369c73b02a4237789b5246a6c44f19a14f15d4e7f301ba', 2, '2027-03-14 09:35:00.139+00');
INSERT INTO public.rate_limits (key, used, expires_at) VALUES ('8c7491f9dd9cb9fc5115a59aa9e13c53e79e3c8a755fcfeb2e581838fa7921a7', 2, '2027-03-14 09:35:00.154+00');
INSERT INTO public.rate_limits (key, used, expires_at) VALUES ('4628ef8fee2d2a15031f33d32bd8edaf7409934dc4c5d647645dfbe0aee03bcc', 2, '2027-03-14 09:35:00.414+00');
INSERT INTO public.rate_limits (key, used, expires_at) VALUES ('cde982c870d829b3256740168761a165e7cd54b9e16011e7d623c47a84c5c48a', 2, '2027-03-14 09:35:00.428+00');

INSERT INTO public.segments (content_id, start_byte, end_byte, blob_name, blob_start_byte) VALUES ('e3b66c26-cfcb-472c-abd5-035810d7b115', 0, 1535, '0-1335c037cf3e97b6', 0);
INSERT INTO public.segments (content_id, start_byte, end_byte, blob_name, blob_start_byte) VALUES ('234342b4-f71d-4bb7-94e9-e8ee1546eb43', 0, 1535, '0-5f9c76ab51ad850e', 0);
INSERT INTO public.segments (content_id, start_byte, end_byte, blob_name, blob_start_byte) VALUES ('c58ef2b9-ca54-45f7-b91b-7776b9c2b8b5', 65536, 65836, '1-15bc92c5b983ee5a', 65536);

INSERT INTO public.sessions (token_hash, owner_id, expires_at) VALUES ('37f24f288b5210864082ab43c0aaad031014276789b4162add30ebe749f725ad', '5954b04d-c6c0-4090-9ce0-8882a5cd58d4', '2027-06-12 08:35:00.44+00');
INSERT INTO public.sessions (token_hash, owner_id, expires_at) VALUES ('4417a7ef562b60ca5f234b102733cf10e87282789e19cb5fab5ebb97733a8316', '5954b04d-c6c0-4090-9ce0-8882a5cd58d4', '2027-06-12 08:35:01.186+00');

INSERT INTO public.thumbnails (upload_id, jpeg) VALUES ('959e15ba-c8dc-46a3-b7e5-65a27418bf90', '\xffd8ffe000104a46494600010200000100010000ffdb0043000810101310131616161616161a181a1b1b1b1a1a1a1a1b1b1b1d1d1d2222221d1d1d1b1b1d1d2020222225262523232223262628282830302e2e38383a454553ffc4009b000002030101010100000000000000000000050703040601020801000203010100000000000000000000000506070804030210000103020305050803010100000000000102111200030413214161513132225281140515d17123a13353d2a3b1a242c111000102040205090802030100000000000102111203310021043241145261917281627151132205d282a153241542c192f0a2b2f1b1ffc00011080040006003012200021100031100ffda000c03010002110311003f008b89bebbaa45bd8247a40000724a95a01bc9ad5978b945dcc67ff118f7a7d31deedb298d920f9ab6d352b2542dbb15841750078b70d7853e0a4f96c8876faf21cca19938bf7a1b3ab750bcefa84ccc2dca700ac12a314214012716c05280615b7185725730266ac3155090f0a8809c1f13dafc2d05cc6e3ad1016b67008ecdb2083b4100823e15e5bc6e3ae964add8127b36c000732490001bcd6ebe6230c80d6d695294ca3f6e4b05322780e6faf1154d93218a416bab5a90a8a4b664164ae24711a86d780a0fe485fc397fc46f33f63635b4457a765c4c8614b7313b9142eceefe5d1e8d56fbda9eab28e6eb19745968f7a518b6f76aa57eafea76cb2af36808ec592083b4108623e15f4168f2f911f99d790e651cc945fbd1d9d5ba96de530c3a12d6d695295127edcd6e9913c0737d788ac49972c9c644aa9fc134034b5e069ddc6d8952d203859a035d64e85079856a0f0b8f6d26f5e5451a900a8f48000e6492c00de4d69f2f899c23ac331dd11833ce6f08ef767d39d3ac32a631b6d51bd716b42e292d9c2ddc2ab90200e6350dab7214fe48f27e561f37ee79691965e766425ce50d9d6dab548b37d4f34853052cf9929d35600a413334879412d4030d217991964292e4ea27a41220a1c4d6a4f0be76e6231768b2d4ce011a20820f22080411bc1a2de231774b214ec093a20000732490001bc9a678a12461aca5315bdcf96ee5398b742493b5b8ebc6abc32228c4d92992c9b7f29d8a85b5bad208dadc35e159c67e6f85144a89f78d23863d2a379aadc6ca273330cc80cc98030c625561787b7553a2db79df529427ac67d36a3167949a31deed479df529427ac67d36a3167949a31deed5b649f2d910edf5e43994332717ef436756ea249f2d910edf5e43994332717ef436756ea11b74eeefce1afe3f334b47e1d6b54fb5653751a1168a74be568697f9752e3ac4122eabc3fa15e26e87d436faf313f755e1fd0ac35e92014a7b07fe5b8e6520ce9bcf5ffb1b7ee0f2aa0d535ed7166b443322a8b2acab32f7d7cb115b65281d77c548526a2f1ad0925da9614b538552d5530209bed2c9bd2958356121a950ad42bc94077b3294a56a0a6635c28f6deafb76d574b243b024f20001cc925801f1a5f99baba4c12d2bb57d004d472d411a82b0853a803c5b86bc286cd51969240c5c7c480faa95a8b128cbaa3016080c4b8e00901c3e24e02a71a5a4bf62e2ee2884b82db4701beb2796bbddfaa7df5d5d14ba2728001861fdefb9bd7e9d256a528aa63a89258a7597ddbc9ecdc5fe3ff48fda8f66e2ff001ffa47ed5255dd9e345adbe15c3c499b3f8ce8e6c277a1ac7fabadbe2cdd9768797cd815bf0d63e9a5f2fec4f50fc1fc96bf7a3d89ea1f83f92d7ef53fd1495f749dbb2f915ed5c8100e37f8bc6600deeaf4851d9f5ad5455b6fb548de99ca9f66c0c5c05f8ac25fb6d2433f2d53ff0086af4e16f1ff009faa7df52355710ef41b639475af947b37278f4a424e0b5377167e56c7905f0a7077fb9fe93efaa4e16f773ea9f7d4c373d3d4124a5523b12ccfe2555cd5fb172cb4d31776d41e4dc09a51cdcb4a01287238ff00c178b2533d2b3e4264e6a351240415042cb072c85a12b21b1701abdd6aa8a28a41b936fbfbbb3c68b5b7c2b5d142f69fa7f061f79fad151bf774c36cfa5d9e0f7a2ebc546e8adc994514547d7325fe3aa28a2aff00dabdc99451452a5cff00725514514ad7452fffd9');

INSERT INTO public.users (id, email, subscription_expires_at, credits_month, credits_month_ends_at, credits_week_used, credits_week_ends_at, storage_used_bytes, undelivered_bytes, assistant_consent, calendar_feed_id, last_change) VALUES ('5954b04d-c6c0-4090-9ce0-8882a5cd58d4', 'owner@example.com', '2027-04-13 08:35:00.491+00', 1, '2027-04-13 08:35:00.491+00', 1, '2027-03-15 00:00:00+00', 1535, 67371, true, 'dfc72407-3d73-4f9f-896b-e6d5d2bf55a6', 10);

SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);

ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.assistant_answers
    ADD CONSTRAINT assistant_answers_owner_id_request_id_pk PRIMARY KEY (owner_id, request_id);

ALTER TABLE ONLY public.captures
    ADD CONSTRAINT captures_by_backup_upload UNIQUE (backup_upload_id);

ALTER TABLE ONLY public.captures
    ADD CONSTRAINT captures_by_content UNIQUE (content_id);

ALTER TABLE ONLY public.captures
    ADD CONSTRAINT captures_by_relay_key UNIQUE (relay_key);

ALTER TABLE ONLY public.captures
    ADD CONSTRAINT captures_pkey PRIMARY KEY (upload_id);

ALTER TABLE ONLY public.former_accounts
    ADD CONSTRAINT former_accounts_pkey PRIMARY KEY (digest);

ALTER TABLE ONLY public.installation
    ADD CONSTRAINT installation_pkey PRIMARY KEY (singleton);

ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_store_purchase_id_pk PRIMARY KEY (store, purchase_id);

ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);

ALTER TABLE ONLY public.segments
    ADD CONSTRAINT segments_content_id_end_byte_pk PRIMARY KEY (content_id, end_byte);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);

ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email);

ALTER TABLE ONLY public.thumbnails
    ADD CONSTRAINT thumbnails_pkey PRIMARY KEY (upload_id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT "users_calendarFeedId_unique" UNIQUE (calendar_feed_id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.watched_purchases
    ADD CONSTRAINT watched_purchases_store_purchase_id_pk PRIMARY KEY (store, purchase_id);

CREATE INDEX assistant_answers_by_expiry ON public.assistant_answers USING btree (expires_at);

CREATE INDEX captures_backed_up ON public.captures USING btree (owner_id, captured_instant, capture_id) WHERE (backup = 'stored'::text);

CREATE UNIQUE INDEX captures_by_owner ON public.captures USING btree (owner_id, capture_id);

CREATE INDEX captures_by_project ON public.captures USING btree (project_id, day);

CREATE INDEX captures_expiring ON public.captures USING btree (expires_at) WHERE (delivery = 'staged'::text);

CREATE INDEX captures_feed ON public.captures USING btree (owner_id, last_change);

CREATE INDEX captures_kept ON public.captures USING btree (keep_until) WHERE (keep_until IS NOT NULL);

CREATE INDEX captures_relay ON public.captures USING btree (owner_id, staged_change) WHERE (delivery = 'staged'::text);

CREATE INDEX captures_to_audit ON public.captures USING btree (audit_due_at) WHERE (audit_due_at IS NOT NULL);

CREATE INDEX captures_undelivered ON public.captures USING btree (owner_id, project_id) WHERE (delivery = ANY (ARRAY['uploading'::text, 'staged'::text, 'failed'::text]));

CREATE INDEX captures_unfinished ON public.captures USING btree (touched_at) WHERE ((delivery = 'uploading'::text) OR (backup = 'pending'::text));

CREATE INDEX projects_by_owner ON public.projects USING btree (owner_id);

CREATE INDEX purchases_by_owner ON public.purchases USING btree (owner_id);

CREATE INDEX rate_limits_by_expiry ON public.rate_limits USING btree (expires_at);

CREATE INDEX sessions_by_expiry ON public.sessions USING btree (expires_at);

CREATE INDEX sessions_by_owner ON public.sessions USING btree (owner_id);

CREATE INDEX sign_in_codes_by_expiry ON public.sign_in_codes USING btree (expires_at);

CREATE INDEX watched_purchases_by_owner ON public.watched_purchases USING btree (owner_id);

CREATE INDEX watched_purchases_due ON public.watched_purchases USING btree (due_at);

ALTER TABLE ONLY public.assistant_answers
    ADD CONSTRAINT assistant_answers_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.captures
    ADD CONSTRAINT captures_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.captures
    ADD CONSTRAINT captures_project_id_projects_id_fk FOREIGN KEY (project_id) REFERENCES public.projects(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.projects
    ADD CONSTRAINT projects_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.segments
    ADD CONSTRAINT segments_content_id_captures_content_id_fk FOREIGN KEY (content_id) REFERENCES public.captures(content_id) ON DELETE CASCADE;

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.thumbnails
    ADD CONSTRAINT thumbnails_upload_id_captures_upload_id_fk FOREIGN KEY (upload_id) REFERENCES public.captures(upload_id) ON DELETE CASCADE;

ALTER TABLE ONLY public.watched_purchases
    ADD CONSTRAINT watched_purchases_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;
